import { loadPacks } from '@puzzle-book/engine/words/packs/pack';
import { useState } from 'react';
import { Button, Touch } from '../../ui/Button';
import { Hint } from '../../ui/Card';
import { Column, Fault, useCardStyle } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTask } from '../../ui/useTask';

/** They are only offered: a clue changes when one is tapped. */
export function ClueSuggestions({ word, onPick }: { word: string; onPick: (clue: string) => void }) {
  const [found, setFound] = useState<{ word: string; clues: string[] }>();
  const task = useTask();
  const card = useCardStyle();

  async function suggest() {
    const { suggestClues } = await import('@puzzle-book/engine/words/suggestClues');
    setFound({ word, clues: suggestClues(word, await loadPacks()) });
  }

  if (found?.word !== word) {
    return (
      <>
        <Button
          kind="link"
          label={`Suggest a clue for ${word}`}
          onPress={() => task.start(suggest)}
          style={{ alignSelf: 'flex-start', maxWidth: '100%' }}
        />
        <Fault>{task.fault}</Fault>
      </>
    );
  }
  return (
    <Column gap={4}>
      {found.clues.map((clue) => (
        <Touch
          key={clue}
          label={`Use: ${clue}`}
          onPress={() => {
            setFound(undefined);
            onPick(clue);
          }}
          style={[card, { justifyContent: 'center', paddingHorizontal: 12, paddingVertical: 6 }]}
        >
          <Text size="small">{clue}</Text>
        </Touch>
      ))}
      <Hint>
        {found.clues.length > 0
          ? 'From the model-written themes, then from WordNet.'
          : 'There is none for this word. A plural or a rare word may have none.'}
      </Hint>
    </Column>
  );
}
