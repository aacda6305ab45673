import { pickFile, type PickedFile } from './pickFile';

export const isPhotoAccessDenied = async (): Promise<boolean> => false;

export const pickPhoto = (): Promise<PickedFile | 'denied' | null> => pickFile('image/*');
