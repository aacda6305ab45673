import { mdiClose } from '@mdi/js';
import { memo } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../ui/Button';
import { Input } from '../../ui/Field';
import { Column, Fault, Row } from '../../ui/layout';
import { TOUCH } from '../../ui/theme';

interface Props {
  at: number;
  /** None for the empty row at the end. */
  sentence?: string;
  fault?: string;
  /** `null` removes the row. */
  onChange: (at: number, text: string | null) => void;
}

export const SentenceRow = memo(function SentenceRow({ at, sentence, fault, onChange }: Props) {
  return (
    <Column gap={4}>
      <Row gap={4}>
        <Input
          label={`Sentence ${at + 1}`}
          placeholder={at > 0 ? 'Another sentence' : 'Type or paste sentences'}
          multiline
          numberOfLines={sentence ? 3 : 1}
          value={sentence ?? ''}
          fault={fault}
          onChangeText={(text) => onChange(at, text)}
          style={{ flex: 1 }}
        />
        {sentence === undefined ? (
          <View style={{ width: TOUCH }} />
        ) : (
          <IconButton
            icon={mdiClose}
            label={`Remove sentence ${at + 1}`}
            onPress={() => onChange(at, null)}
          />
        )}
      </Row>
      <Fault>{fault}</Fault>
    </Column>
  );
});
