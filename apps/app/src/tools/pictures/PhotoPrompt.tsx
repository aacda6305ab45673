import { mdiImagePlusOutline } from '@mdi/js';
import { MISSING_PHOTO } from '@puzzle-book/engine/page/pictures';
import { ActivityIndicator, Linking, ScrollView } from 'react-native';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Notice, Progress } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import type { PhotoPicker } from './usePhotoIntake';

/** Whatever stands between the user and a photo. */
export function PhotoNotices({
  picker: { task, denied, pick },
  wanted,
  missing,
}: {
  picker: PhotoPicker;
  wanted: boolean;
  missing?: boolean;
}) {
  const { secondary } = usePalette();
  return (
    <>
      {missing ? (
        <Notice kind="error" message={MISSING_PHOTO}>
          <Button label="Pick again" onPress={pick} />
        </Notice>
      ) : null}
      {denied && wanted ? (
        <Notice message="Photo access is needed to pick an image">
          <Button label="Open Settings" onPress={() => void Linking.openSettings()} />
        </Notice>
      ) : null}
      {task.fault ? <Notice kind="error" message={task.fault} onDismiss={task.dismiss} /> : null}
      {task.done ? (
        <Progress label="Opening the photos…" done={task.done} onCancel={task.cancel} />
      ) : task.done !== null ? (
        <Row style={{ justifyContent: 'center' }}>
          <ActivityIndicator aria-label="Opening the photo" color={secondary} />
          <Text tone="secondary">Opening the photo…</Text>
        </Row>
      ) : null}
    </>
  );
}

/** The editor of a project that has no photo yet. */
export function PhotoPrompt({ picker, advice }: { picker: PhotoPicker; advice?: string }) {
  const { desk, secondary } = usePalette();
  return (
    <ScrollView
      style={{ backgroundColor: desk }}
      contentContainerStyle={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 }}
    >
      <Column gap={16} style={{ width: '100%', maxWidth: 360 }}>
        <Column style={{ alignItems: 'center' }}>
          <Icon path={mdiImagePlusOutline} color={secondary} size={56} />
          <Text size="title">Start with a photo</Text>
          <Text tone="secondary" style={{ textAlign: 'center' }}>
            {advice} It stays on this device.
          </Text>
        </Column>
        <PhotoNotices picker={picker} wanted />
        <Button kind="main" label="Choose a photo" onPress={picker.pick} />
        <Button kind="link" label="Try an example" onPress={picker.trySample} />
      </Column>
    </ScrollView>
  );
}
