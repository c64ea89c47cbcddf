import { useState } from 'react';

/** An item's text as it is typed, and the problem with it, which clears at the next keystroke. */
export const useItemField = (initialText) => {
  const [typed, setTyped] = useState(initialText);
  const [problem, setProblem] = useState();
  const onChangeText = (text) => {
    setTyped(text);
    setProblem(undefined);
  };
  // Keeps the keyboard up after Return, for the next item or to fix this one.
  const fieldProps = { value: typed, onChangeText, enterKeyHint: 'done', blurOnSubmit: false };
  return { typed, problem, setProblem, fieldProps };
};
