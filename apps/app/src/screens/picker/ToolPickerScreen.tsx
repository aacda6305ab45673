import type { ScreenProps } from '../../routes';
import { ReadingColumn } from '../../ui/layout';
import { Header, Screen, Scroller } from '../../ui/Screen';
import { AdSlot } from '../AdSlot';
import { ToolTiles } from './ToolTiles';

export function ToolPickerScreen({ navigation }: ScreenProps<'ToolPicker'>) {
  return (
    <Screen>
      <ReadingColumn>
        <Header title="New project" onBack={() => navigation.goBack()} />
        <Scroller>
          <ToolTiles opening="replace" />
        </Scroller>
      </ReadingColumn>
      <AdSlot />
    </Screen>
  );
}
