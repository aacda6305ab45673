/* global jest, afterEach, beforeEach */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, screen } from '@testing-library/react-native';
import { isAvailableAsync } from 'expo-sharing';
import { library } from '../library';
import { disk } from './fileSystem';

configure({ asyncUtilTimeout: 60_000 });

export const tap = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

afterEach(async () => {
  // Past the pauses after which drafts are written.
  await new Promise((resolve) => setTimeout(resolve, 600));
  await library.listDrafts();
});

beforeEach(async () => {
  disk.freeBytes = Infinity;
  disk.files.clear();
  await AsyncStorage.clear();
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
});
