import { SliderTrack, type SliderTrackProps } from '../platform/SliderTrack';
import { Row } from './layout';
import { Text } from './Text';

export function Slider(props: SliderTrackProps) {
  return (
    <Row style={{ marginVertical: -6 }}>
      <Text size="small" strong style={{ width: 100 }}>
        {props.label}
      </Text>
      <SliderTrack {...props} />
      <Text size="small" tone="secondary" style={{ minWidth: 34, textAlign: 'right' }}>
        {props.value}
      </Text>
    </Row>
  );
}
