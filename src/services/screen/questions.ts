import { defineStore } from 'pinia';
import { computed, shallowRef } from 'vue';
import type { Question } from '@/interfaces/question';

interface OpenQuestion extends Question {
  id: number;
  answer(value: string | null): void;
}

export const useQuestions = defineStore('questions', () => {
  const waiting = shallowRef<OpenQuestion[]>([]);
  let lastId = 0;

  function add(question: Question): Promise<string | null> {
    return new Promise((resolve) => {
      const id = ++lastId;
      const answer = (value: string | null) => {
        waiting.value = waiting.value.filter((other) => other.id !== id);
        resolve(value);
      };
      waiting.value = [...waiting.value, { ...question, id, answer }];
    });
  }

  return { open: computed(() => waiting.value[0]), add };
});

/** Puts a question in front of the person. Gives their choice, or null when they back out. */
export const ask = <const Value extends string>(question: Question<Value>) =>
  useQuestions().add(question) as Promise<Value | null>;
