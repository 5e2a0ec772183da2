import { create } from 'zustand';

export const useQuestions = create(() => ({ question: null, hosts: [] }));

let questionCount = 0;

/**
 * Asks before something is destroyed or money is committed, and resolves to false when the user backs out.
 * Otherwise it resolves to true or, with a `reasonLabel`, to the reason that the user had to give.
 */
export function confirm(options) {
  useQuestions.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(result) {
      useQuestions.setState({ question: null });
      resolve(result);
    }
    questionCount += 1;
    useQuestions.setState({ question: { ...options, id: questionCount, answer } });
  });
}
