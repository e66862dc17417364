import { computed, shallowRef } from 'vue';
import type { Question } from '@/interfaces/question';

interface OpenQuestion extends Question {
  id: number;
  answer(value: string | null): void;
}

const waiting = shallowRef<OpenQuestion[]>([]);
let lastId = 0;

export const openQuestion = computed(() => waiting.value[0]);

/** Puts a question in front of the person. Gives their choice, or null when they back out. */
export function ask<const Value extends string>(question: Question<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const id = ++lastId;
    const answer = (value: string | null) => {
      waiting.value = waiting.value.filter((other) => other.id !== id);
      resolve(value as Value | null);
    };
    waiting.value = [...waiting.value, { ...question, id, answer }];
  });
}
