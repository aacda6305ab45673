import { View } from 'react-native';
import { host } from '../../platform/host';
import type { Routes } from '../../routes';
import { FRONTS } from '../../tools/registry';
import { CENTERED_ROW, Touch } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row, useCardStyle } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS } from '../../ui/theme';

export function ToolTiles({ onStart }: { onStart: (route: Routes['Editor']) => void }) {
  const card = useCardStyle();
  return (
    <Row wrap gap={12} style={{ alignItems: 'stretch' }}>
      {FRONTS.map(({ tool, blurb, icon, colors }) => (
        <Touch
          key={tool.id}
          label={`${tool.name}: ${blurb}`}
          onPress={() => onStart({ id: host.newId(), tool: tool.id })}
          style={[card, { flexBasis: 150, flexGrow: 1, padding: 16, gap: 2 }]}
        >
          <View
            style={[
              CENTERED_ROW,
              { width: 44, height: 44, borderRadius: RADIUS, backgroundColor: colors.wash, marginBottom: 12 },
            ]}
          >
            <Icon path={icon} color={colors.ink} size={26} />
          </View>
          <Text strong>{tool.name}</Text>
          <Text size="small" tone="secondary">
            {blurb}
          </Text>
        </Touch>
      ))}
    </Row>
  );
}
