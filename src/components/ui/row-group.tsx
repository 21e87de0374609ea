import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react'

import { spacing } from '@/theme/tokens'

import { Card } from './card'
import { SectionHeading } from './section-heading'
import { Separator } from './separator'

interface RowGroupProps {
  title?: string
  /** Aligns separators with the row text: 48 after an icon, 68 after a tile or avatar. */
  separatorInset?: number
  children: ReactNode
}

export function RowGroup({
  title,
  separatorInset = spacing.lg,
  children,
}: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <>
      {!!title && <SectionHeading title={title} />}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator inset={separatorInset} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </>
  )
}
