// The ad banner. Nothing of the user's work is ever handed to this module.
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, TurboModuleRegistry, View } from 'react-native';

type Ads = typeof import('react-native-google-mobile-ads');

const REQUEST = { requestNonPersonalizedAdsOnly: true };

/** Expo Go lacks the native module, and the package throws on import without it. */
export const hasAds = (): boolean => TurboModuleRegistry.get('RNGoogleMobileAdsModule') !== null;

const loadAds = (): Promise<Ads> => import('react-native-google-mobile-ads');

/** `canRequestAds` says only that the form was answered, so where the GDPR applies, the answer is read too. */
async function start(): Promise<Ads | null> {
  const ads = await loadAds();
  const { AdsConsent } = ads;
  if (!(await AdsConsent.gatherConsent()).canRequestAds) return null;
  if ((await AdsConsent.getGdprApplies()) && !(await AdsConsent.getPurposeConsents()).startsWith('1'))
    return null;
  await ads.MobileAds().setRequestConfiguration({ maxAdContentRating: ads.MaxAdContentRating.G });
  await ads.MobileAds().initialize();
  return ads;
}

let starting: Promise<Ads | null> | undefined;

/** A failure, such as having no network, is tried again when a banner is next wanted. */
const started = () =>
  (starting ??= start().catch(() => {
    starting = undefined;
    return null;
  }));

/** Shows the consent form again. `false` where the law gives it no choices to offer. */
export async function showAdChoices(): Promise<boolean> {
  const { AdsConsent, AdsConsentPrivacyOptionsRequirementStatus } = await loadAds();
  const { privacyOptionsRequirementStatus } = await AdsConsent.requestInfoUpdate();
  if (privacyOptionsRequirementStatus !== AdsConsentPrivacyOptionsRequirementStatus.REQUIRED) return false;
  await AdsConsent.showPrivacyOptionsForm();
  starting = undefined;
  return true;
}

/** It takes no room until an ad has loaded. */
export function AdBanner(): ReactNode {
  const [ads, setAds] = useState<Ads | null>(null);
  const [state, setState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  useEffect(() => {
    if (hasAds()) void started().then((loaded) => setAds(loaded));
  }, []);
  if (!ads || state === 'failed') return null;
  const unitId = Platform.select({
    ios: process.env.EXPO_PUBLIC_ADMOB_IOS_BANNER,
    android: process.env.EXPO_PUBLIC_ADMOB_ANDROID_BANNER,
  });
  return (
    <View
      testID="ad-slot"
      style={[{ alignItems: 'center' }, state === 'loading' && { height: 0, overflow: 'hidden' }]}
    >
      <ads.BannerAd
        unitId={unitId || ads.TestIds.BANNER}
        size={ads.BannerAdSize.BANNER}
        requestOptions={REQUEST}
        onAdLoaded={() => setState('loaded')}
        onAdFailedToLoad={() => setState('failed')}
      />
    </View>
  );
}
