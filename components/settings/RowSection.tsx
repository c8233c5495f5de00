import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";

import { Card } from "@/components/common/Card";
import { Divider } from "@/components/common/Divider";
import { Section } from "@/components/common/Section";

/** A card of rows with a divider between them, below an optional heading. */
export function RowSection({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const card = (
    <Card padding="rows">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
  return title === undefined ? card : <Section title={title}>{card}</Section>;
}
