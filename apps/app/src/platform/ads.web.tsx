import type { ReactNode } from 'react';

export const hasAds = (): boolean => false;

export const showAdChoices = async (): Promise<boolean> => false;

export const AdBanner = (): ReactNode => null;
