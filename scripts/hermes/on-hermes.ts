import { answers } from './answers';

declare function print(text: string): void;

print(answers().join('\n'));
