import type { KeyboardEvent } from 'react';

import type { KeyHandler } from './keys';

export function keyProps(onKey: KeyHandler): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (onKey(event.key)) event.preventDefault();
    },
  };
}
