export interface Submission {
  /** The chosen option, the typed text, the transcript or the program's output. */
  given: string;
  /** Makes the answer wrong whatever `given` holds: the code failed, or the learner gave up. */
  isFailed?: boolean;
}
