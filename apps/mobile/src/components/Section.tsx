import type { ReactNode } from 'react';
import { Card } from './Card';
import { Text } from './Text';

/** A card with a heading. */
export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card>
      <Text variant="label" tone="quietText" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Card>
  );
}
