import { useState } from 'react';
import Card from '../../src/components/Card';
import TextField from '../../src/components/form/TextField';
import { implementScanner } from '../../src/services/scanner';
import { layout } from '../../src/styles/layout';
import { showPanel } from './panels';

const Viewfinder = ({ onCode }) => {
  const [text, setText] = useState('');
  return (
    <Card style={layout.fill}>
      <TextField
        autoFocus
        label="Code in front of the camera"
        hint="Type it and press Enter, with | for a group separator. Try 010380000000001017270700."
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => onCode(text.replaceAll('|', '\u001d'))}
      />
    </Card>
  );
};

export const createScanner = () =>
  implementScanner({
    Viewfinder,
    openSettings: () =>
      showPanel('Scanner', ['A phone would open its settings.']),
  });
