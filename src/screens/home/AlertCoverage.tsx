import { useState } from 'react';
import type { ReactElement } from 'react';

import { Card } from '../../ui/Card';
import { LinkRow } from '../../ui/LinkRow';
import { AlertSheet } from './AlertSheet';
import { ShortModeOffer } from './ShortModeOffer';
import { useCoverage } from './useCoverage';

/** How long the alerts will last, and which is next. A tap lists them. */
export function AlertCoverage(): ReactElement {
  const coverage = useCoverage();
  const [listing, setListing] = useState(false);
  return (
    <Card flush>
      <LinkRow testID="alerts-until" {...coverage} onPress={() => setListing(true)} />
      <ShortModeOffer />
      {listing && <AlertSheet summary={coverage} onClose={() => setListing(false)} />}
    </Card>
  );
}
