import { mdiArrowLeft, mdiClose } from '@mdi/js';
import { useEffect, type ComponentRef, type ReactNode, type Ref } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModalLayer } from '../platform/window';
import { IconButton } from './Button';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useIsWide, usePalette } from './theme';

export function Screen({ children }: { children: ReactNode }) {
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: usePalette().background }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

interface HeaderProps {
  title: string;
  onBack: () => void;
  children?: ReactNode;
}

/** Beside an editor's buttons, a phone has room for about this many letters of a title. */
const SHORT_TITLE = 10;

export function Header({ title, onBack, children }: HeaderProps) {
  const isCramped = !useIsWide() && Boolean(children) && title.length > SHORT_TITLE;
  return (
    <Row gap={0} style={{ minHeight: 56, paddingLeft: 4, paddingRight: 12 }}>
      <IconButton icon={mdiArrowLeft} label="Back" onPress={onBack} />
      <Text
        role="heading"
        size={isCramped ? 'body' : 'title'}
        strong
        numberOfLines={isCramped ? 2 : 1}
        style={{ flex: 1 }}
      >
        {title}
      </Text>
      {children}
    </Row>
  );
}

export type ScrollerHandle = ComponentRef<typeof ScrollView>;

export function Scroller({ ref, children }: { ref?: Ref<ScrollerHandle>; children: ReactNode }) {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: 16, gap: 16 }}
    >
      {children}
    </ScrollView>
  );
}

export function Footer({ children }: { children: ReactNode }) {
  return (
    <Column
      style={{
        paddingHorizontal: 16,
        paddingVertical: 12,
        borderTopWidth: 1,
        borderColor: usePalette().hairline,
      }}
    >
      {children}
    </Column>
  );
}

export function Scrim({ onPress }: { onPress?: () => void }) {
  const backgroundColor = usePalette().scrim;
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
    />
  );
}

interface SheetProps {
  title: string;
  onClose: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** A modal screen: from the bottom on a phone, and at the side of a wide window, so the page stays in view. */
export function Sheet({ title, onClose, footer, children }: SheetProps) {
  const { background } = usePalette();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  // The keyboard of the screen beneath would cover it.
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);
  const place = wide
    ? ({ flex: 1, width: 420, paddingTop: insets.top, paddingLeft: insets.left } as const)
    : ({ maxHeight: '88%', borderTopLeftRadius: 20, borderTopRightRadius: 20 } as const);
  return (
    <ModalLayer label={title} onEscape={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, justifyContent: 'flex-end' }}>
        <Scrim onPress={onClose} />
        <Column gap={0} style={[place, { backgroundColor: background, paddingBottom: insets.bottom }]}>
          <Row style={{ paddingLeft: 16, paddingRight: 4, paddingTop: 8 }}>
            <Text role="heading" size="title" style={{ flex: 1 }}>
              {title}
            </Text>
            <IconButton icon={mdiClose} label="Close" onPress={onClose} />
          </Row>
          <Scroller>{children}</Scroller>
          <Footer>{footer}</Footer>
        </Column>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}
