import { mdiBackupRestore, mdiTrayArrowDown } from '@mdi/js';
import { counted } from '@puzzle-book/engine/core/counted';
import { LARGEST_BACKUP_MB } from '@puzzle-book/engine/library/archive';
import { useCallback, useState } from 'react';
import { Platform } from 'react-native';
import { version } from '../../../../../package.json';
import { library } from '../../library';
import { hasAds, showAdChoices } from '../../platform/ads';
import { pickFiles, type Picked } from '../../platform/pickFile';
import { useDroppedFiles } from '../../platform/window';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/Button';
import { Card, Figures, Heading, Hint } from '../../ui/Card';
import { Column, ReadingColumn, Row } from '../../ui/layout';
import { Notice, Progress } from '../../ui/Notice';
import { Header, Screen, Scroller } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useLoaded } from '../../ui/useLoaded';
import { useTask, type RunJob } from '../../ui/useTask';
import { when } from '../../ui/when';
import { backUp } from './backUp';
import { Licenses } from './Licenses';

const PRIVACY = [
  'Your projects, photos and notes stay on this device. There is no account, no analytics and no crash reporting. A file leaves only when you export, print or back it up.',
  'On a phone, Home and the tool picker show a Google ad, after any consent that the law asks for. The ads are not personalized, and get nothing of your work. Google itself still collects your IP address, device identifiers, diagnostics and how you use the ad. A browser shows no ads.',
  'An iPhone’s own backup, to iCloud or a computer, includes this app’s data unless you turn that off in the phone’s settings. Android’s cloud backup is turned off for it.',
];

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const task = useTask();
  const [outcome, setOutcome] = useState('');
  const [adNote, setAdNote] = useState('');
  const [showsLicenses, setShowsLicenses] = useState(false);
  const idle = task.done === null;
  const { value: usage } = useLoaded(useCallback(async () => (idle ? library.usage() : undefined), [idle]));
  const perform = (work: (run: RunJob) => Promise<string>) =>
    task.start(async (run) => {
      setOutcome('');
      setOutcome(await work(run));
    });

  function restore([file]: Picked[]) {
    if (!file) return;
    perform(async (run) => {
      const { added, updated, left } = await library.restore(await file.read(LARGEST_BACKUP_MB), run);
      return [
        `Restored ${counted(added + updated, 'item')}.`,
        updated > 0 && `${counted(updated, 'older one is', 'older ones are')} kept, marked “before restore”.`,
        left > 0 && `${counted(left, 'item is', 'items are')} the same or newer here, and not changed.`,
      ]
        .filter(Boolean)
        .join(' ');
    });
  }
  useDroppedFiles(restore);

  return (
    <Screen>
      <ReadingColumn>
        <Header title="Settings" onBack={() => navigation.goBack()} />
        <Scroller>
          <Column>
            <Heading>Backup</Heading>
            <Hint>
              One ZIP file holds every project, photo and note. Restore it on any phone or browser. Newer work
              there is never overwritten.
              {Platform.OS === 'web'
                ? ' Clearing this site’s data erases your projects, so keep a backup.'
                : ''}
            </Hint>
            {task.done ? (
              <Progress label="Working…" done={task.done} onCancel={task.cancel} />
            ) : (
              <Row wrap gap={12}>
                <Button
                  kind="main"
                  icon={mdiTrayArrowDown}
                  label="Back up everything"
                  onPress={() => perform(backUp)}
                  style={{ flexGrow: 1 }}
                />
                <Button
                  icon={mdiBackupRestore}
                  label="Restore a backup"
                  onPress={() =>
                    void pickFiles().then(restore, (error: unknown) => perform(() => Promise.reject(error)))
                  }
                  style={{ flexGrow: 1 }}
                />
              </Row>
            )}
            {task.fault ? <Notice kind="error" message={task.fault} onDismiss={task.dismiss} /> : null}
            {outcome ? (
              <Text role="status" selectable>
                {outcome}
              </Text>
            ) : null}
            <Figures
              rows={[
                ['Last full backup', usage ? (usage.lastBackup ? when(usage.lastBackup) : 'Never') : '…'],
                [
                  Platform.OS === 'web' ? 'Space used, with the app itself' : 'Space used',
                  usage ? `${(usage.bytes / 1e6).toFixed(1)} MB` : '…',
                ],
                ['Version', version],
              ]}
            />
          </Column>
          <Column>
            <Heading>What leaves this device</Heading>
            {PRIVACY.map((text) => (
              <Text key={text} tone="secondary">
                {text}
              </Text>
            ))}
          </Column>
          {hasAds() ? (
            <Card
              title="Ad privacy choices"
              detail={adNote || 'Change or withdraw your consent'}
              onPress={() =>
                void showAdChoices().then(
                  (shown) =>
                    setAdNote(
                      shown ? '' : 'There is nothing to choose where you are. Ads are never personalized',
                    ),
                  () => setAdNote('The form could not be loaded. Try again when you are online'),
                )
              }
            />
          ) : null}
          <Card
            title="Licenses"
            detail="Fonts, word data and code by others"
            onPress={() => setShowsLicenses(true)}
          />
        </Scroller>
      </ReadingColumn>
      {showsLicenses ? <Licenses onClose={() => setShowsLicenses(false)} /> : null}
    </Screen>
  );
}
