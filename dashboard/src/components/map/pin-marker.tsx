import type { Position } from '@beatline/api-client';
import { divIcon, point } from 'leaflet';
import { type ReactNode, useMemo, useState } from 'react';
import { createPortal } from 'react-dom';
import { Marker, Tooltip } from 'react-leaflet';

import { mergeClassNames } from '@/lib/class-names';

import { useToLatLng } from './projection';

const VARIANT_CLASSES = {
  outline: 'border-muted bg-surface text-foreground',
  primary: 'bg-primary',
  success: 'bg-success',
  warning: 'bg-warning',
  danger: 'bg-danger',
};

export type PinVariant = keyof typeof VARIANT_CLASSES;

interface PinMarkerProps {
  position: Position;
  /** The accessible name and the tooltip. */
  label: string;
  /** Shows the label permanently, on this side. */
  labelSide?: 'left' | 'right';
  variant?: PinVariant;
  sizePx?: number;
  isSelected?: boolean;
  onClick?: () => void;
  /** An icon or up to three characters. */
  children?: ReactNode;
}

/** A round DOM marker. Use a canvas for more than a few hundred. */
export function PinMarker({
  position,
  label,
  labelSide,
  variant = 'primary',
  sizePx = 24,
  isSelected,
  onClick,
  children,
}: PinMarkerProps): ReactNode {
  const toLatLng = useToLatLng();
  // React renders into the icon's element, so that no user's text passes through innerHTML.
  const [element] = useState(() =>
    Object.assign(document.createElement('div'), { className: 'size-full' }),
  );
  const icon = useMemo(
    () => divIcon({ html: element, className: 'rounded-full', iconSize: [sizePx, sizePx] }),
    [element, sizePx],
  );
  const radiusPx = sizePx / 2;
  const labelOffsets = {
    top: point(0, -radiusPx),
    left: point(-radiusPx, 0),
    right: point(radiusPx, 0),
  };

  return (
    <Marker
      position={toLatLng(position)}
      icon={icon}
      keyboard={Boolean(onClick)}
      zIndexOffset={isSelected ? 1000 : 0}
      eventHandlers={{
        click: () => onClick?.(),
        keypress: event => event.originalEvent.key === 'Enter' && onClick?.(),
      }}
    >
      <Tooltip
        permanent={Boolean(labelSide)}
        direction={labelSide ?? 'top'}
        offset={labelOffsets[labelSide ?? 'top']}
      >
        {label}
      </Tooltip>
      {createPortal(
        <span
          role="img"
          aria-label={label}
          className={mergeClassNames(
            'flex size-full items-center justify-center rounded-full border-2 border-white text-[10px] font-semibold text-white shadow-sm [&>svg]:size-3/5 [&>svg]:stroke-3',
            VARIANT_CLASSES[variant],
            isSelected && 'ring-7',
            isSelected && (variant === 'danger' ? 'ring-danger/40' : 'ring-primary/30'),
          )}
        >
          {children}
        </span>,
        element,
      )}
    </Marker>
  );
}
