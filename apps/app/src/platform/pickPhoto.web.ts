import { pickFiles, type Picked } from './pickFile';

export const isPhotoAccessDenied = async (): Promise<boolean> => false;

export const pickPhotos = (several: boolean): Promise<Picked[] | 'denied'> => pickFiles('image/*', several);
