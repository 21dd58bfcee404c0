import type { ReactElement } from 'react';

import { Blank } from '../../ui/EmptyView';
import { Button } from '../../ui/Button';
import type { ButtonProps } from '../../ui/Button';
import { Page } from '../../ui/Page';

interface Props {
  title: string;
  lines: (string | undefined)[];
  action: ButtonProps;
}

/** Stands in for the whole app when its data cannot be read or a screen has crashed. */
export function TroubleScreen({ title, lines, action }: Props): ReactElement {
  return (
    <Page standalone>
      <Blank glyph="warning" title={title} lines={lines}>
        <Button primary {...action} />
      </Blank>
    </Page>
  );
}
