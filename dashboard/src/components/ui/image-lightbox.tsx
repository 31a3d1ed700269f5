import { ImageOff } from 'lucide-react';
import Image from 'next/image';
import { type ReactNode, useState } from 'react';

import { mergeClassNames } from '@/lib/class-names';

import { Dialog } from './dialog';

interface ImageLightboxProps {
  /** Null for an image that has been deleted. */
  url: string | null;
  label: string;
  caption?: string;
  /** Of the thumbnail. The default is lazy. */
  loading?: 'eager' | 'lazy';
  className?: string;
}

/** A thumbnail that opens the whole image. */
export function ImageLightbox({
  url,
  label,
  caption,
  loading,
  className,
}: ImageLightboxProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [failedUrl, setFailedUrl] = useState<string>();
  const thumbnailClasses = mergeClassNames(
    'relative grid size-10 shrink-0 place-items-center overflow-hidden rounded-lg bg-subtle',
    className,
  );

  if (!url || url === failedUrl) {
    return (
      <span
        role="img"
        aria-label={`${label} (not available)`}
        title="Photo not available"
        className={thumbnailClasses}
      >
        <ImageOff className="size-4 text-muted" />
      </span>
    );
  }
  return (
    <>
      <button
        type="button"
        className={mergeClassNames(thumbnailClasses, 'hover:opacity-85')}
        onClick={() => setIsOpen(true)}
      >
        <Image
          src={url}
          alt={label}
          fill
          loading={loading}
          className="object-cover"
          onError={() => setFailedUrl(url)}
        />
      </button>
      {isOpen && (
        <Dialog
          title={label}
          description={caption}
          size="lg"
          closesOnOutsideClick
          onClose={() => setIsOpen(false)}
        >
          <div className="relative h-[68dvh] overflow-hidden rounded-control bg-slate-950">
            <Image src={url} alt={label} fill loading="eager" className="object-contain" />
          </div>
        </Dialog>
      )}
    </>
  );
}
