import { useEffect, useState, type ReactElement } from 'react';

import { handedText, handToReader } from '../../store/words/handedText';
import { lengthOf, MAX_MESSAGE_LENGTH } from '../../utils/reader/message';
import { Paste } from './Paste';
import { Reading } from './Reading';

/** Reads a pasted message. The text lives in this screen's state, and is neither stored nor sent. */
export function Reader(): ReactElement {
  const [text, setText] = useState(handedText);
  const [isReading, setReading] = useState(
    () => text !== '' && lengthOf(text) <= MAX_MESSAGE_LENGTH,
  );
  useEffect(() => handToReader(''), []);

  function startAfresh() {
    setText('');
    setReading(false);
  }

  return isReading ? (
    <Reading text={text} onEdit={() => setReading(false)} onNew={startAfresh} />
  ) : (
    <Paste text={text} onChange={setText} onRead={() => setReading(true)} />
  );
}
