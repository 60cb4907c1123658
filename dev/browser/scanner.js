import { useState } from 'react';
import Card from '../../src/components/Card';
import Chip from '../../src/components/Chip';
import TextField from '../../src/components/form/TextField';
import { implementScanner } from '../../src/services/scanner';
import { layout } from '../../src/styles/layout';
import { showPanel } from './panels';

const DEMO_CODE = '010380000000001017270700';

const Viewfinder = ({ onCode }) => {
  const [text, setText] = useState('');
  return (
    <Card style={layout.fill}>
      <TextField
        autoFocus
        label="Code in front of the camera"
        hint="Type | for a group separator."
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => onCode(text.replaceAll('|', '\u001d'))}
      />
      <Chip title="Scan a demo pack" onPress={() => onCode(DEMO_CODE)} />
    </Card>
  );
};

export const createScanner = () =>
  implementScanner({
    Viewfinder,
    openSettings: () =>
      showPanel('Scanner', ['A phone would open its settings.']),
  });
