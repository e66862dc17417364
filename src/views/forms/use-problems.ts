import { computed, ref } from 'vue';

/** A form's problems, by field. They show once it has been submitted, and from then on follow the typing. */
export function useProblems<Field extends string, Problem>(
  findProblems: () => Partial<Record<Field, Problem>>,
  inWords: (problem: NonNullable<Problem>) => string,
) {
  const wasSubmitted = ref(false);
  const problems = computed(findProblems);

  function errorOf(field: Field): string | undefined {
    const problem = problems.value[field];
    return wasSubmitted.value && problem ? inWords(problem) : undefined;
  }

  /** For a submit: shows the problems, and tells whether there are none. */
  function validate(): boolean {
    wasSubmitted.value = true;
    return !Object.values(problems.value).some(Boolean);
  }

  return { problems, errorOf, validate };
}
