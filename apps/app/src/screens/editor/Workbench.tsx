import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsWide, usePalette } from '../../ui/theme';
import { usePreviewHeight } from '../../ui/usePreviewHeight';

interface Props {
  settings: ReactNode;
  /** In a wide window. */
  settingsWidth: number;
  preview: ReactNode;
  /** A third column. */
  aside?: ReactNode;
}

/** The preview above the settings, or beside them. They are keyed, so that turning a phone ends nothing in them. */
export function Workbench({ settings, settingsWidth, preview, aside }: Props) {
  const { card, desk, hairline } = usePalette();
  const wide = useIsWide();
  const maxWidth = Math.min(settingsWidth, useWindowDimensions().width / 2);
  const height = usePreviewHeight();
  const panes = [
    <View key="settings" style={[{ flex: 1, backgroundColor: card }, wide && { maxWidth }]}>
      {settings}
    </View>,
    wide || height > 0 ? (
      <View key="preview" style={[{ backgroundColor: desk }, wide ? { flex: 1 } : { height }]}>
        {preview}
      </View>
    ) : null,
  ];
  return (
    <View style={[{ flex: 1 }, wide && { flexDirection: 'row', borderTopWidth: 1, borderColor: hairline }]}>
      {wide ? panes : panes.reverse()}
      {aside}
    </View>
  );
}
