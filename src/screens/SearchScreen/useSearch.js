// Turns what is typed into a search term, after a pause or at once on Enter.
import { useEffect, useState } from 'react';
import { countCharacters, foldText } from '../../../rules/text';
import { MODES, TYPING_PAUSE_MS } from './constants';

/** `params` is `{ tag }` when a drawing's tag was tapped. */
export function useSearch(params) {
  const [mode, setMode] = useState('tag');
  const [typed, setTyped] = useState('');
  const [asked, setAsked] = useState({ text: '', isSubmitted: false });

  useEffect(() => {
    if (!params?.tag) return;
    setMode('tag');
    setTyped(params.tag);
    setAsked({ text: params.tag });
  }, [params]);

  useEffect(() => {
    if (typed === asked.text) return undefined;
    const timer = setTimeout(() => setAsked({ text: typed }), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, asked]);

  const length = countCharacters(foldText(asked.text));
  const { value, error } = length > 0 ? MODES[mode].check(asked.text) : {};
  // A first letter is no mistake while the artist is still typing.
  const isJustBegun = length === 1 && !asked.isSubmitted;
  return {
    mode,
    setMode,
    typed,
    setTyped,
    term: value,
    error: isJustBegun ? undefined : error,
    submit: () => setAsked({ text: typed, isSubmitted: true }),
  };
}
