import type { ReactNode } from 'react';

import { Select, type SelectProps } from '@/components/ui/select';
import { mergeClassNames } from '@/lib/class-names';
import { setUrlParams, useUrlParam } from '@/lib/hooks/use-url-params';

import { FILTER_CLASSES } from './filter-bar';

interface SelectFilterProps extends Pick<SelectProps<string>, 'options' | 'icon' | 'className'> {
  /** The name of the URL parameter. */
  param: string;
  label: string;
  emptyLabel: string;
}

export function SelectFilter({ param, label, className, ...props }: SelectFilterProps): ReactNode {
  return (
    <Select
      aria-label={label}
      placeholder={label}
      value={useUrlParam(param)}
      onChange={value => setUrlParams({ [param]: value })}
      onClear={() => setUrlParams({ [param]: undefined })}
      className={mergeClassNames(FILTER_CLASSES, className)}
      {...props}
    />
  );
}
