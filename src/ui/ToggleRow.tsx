import type { ReactElement } from 'react';

import { Row } from './Row';
import { Toggle } from './Toggle';
import type { ToggleProps } from './Toggle';

export function ToggleRow({ note, ...toggle }: ToggleProps & { note?: string }): ReactElement {
  return (
    <Row title={toggle.label} lines={[note]}>
      <Toggle {...toggle} />
    </Row>
  );
}
