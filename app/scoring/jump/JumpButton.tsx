import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { CaptionButton } from '@/components/ui/CaptionButton';
import { jump } from '../store/place';
import type { ScoringStore } from '../store/store';
import { FindAthlete } from './FindAthlete';

interface Props {
  scoring: ScoringStore;
  style?: StyleProp<ViewStyle>;
}

export function JumpButton({ scoring, style }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <CaptionButton
        icon="hash"
        title="Bib"
        label="Jump by bib"
        fill="tint"
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <FindAthlete
          scoring={scoring}
          title="Jump by bib"
          onFind={(id) => {
            setIsOpen(false);
            jump(scoring, id);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
