import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Home: undefined;
  ToolPicker: undefined;
  /** `tool` starts a new project if there is none with this id. `draft` picks one of several drafts. */
  Editor: { id: string; tool?: string; draft?: string };
  PageSetup: { editor: string };
  Export: { editor: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
