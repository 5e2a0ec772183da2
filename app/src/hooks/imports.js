import { useState } from 'react';
import { LIMITS } from '#domain/limits.js';
import { fileSizeError } from '../device/fileSize';
import { useCall } from '../query/useCall';
import { importsService } from '../services/importsService';

/**
 * Has the server at `path` read a spreadsheet, and read it again with another `choice` of sheet or columns.
 * `reading` counts the answers, as the key of whatever holds corrections to one.
 */
export function useSpreadsheet(path) {
  const call = useCall(importsService.read);
  const [state, setState] = useState({ reading: 0 });

  async function read(file, choice) {
    const tooLarge = fileSizeError(file, LIMITS.spreadsheetBytes);
    const { answer, error } = tooLarge ? { error: tooLarge } : await call.send(path, file, choice);
    setState((last) => (error ? { ...last, error } : { file, choice, answer, reading: last.reading + 1 }));
  }

  return {
    ...state,
    isReading: call.isSending,
    open: (file) => file && read(file, {}),
    choose: (choice) => read(state.file, choice),
    clear: () => setState(({ reading }) => ({ reading })),
  };
}
