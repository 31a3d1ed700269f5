import { Upload } from 'lucide-react';
import { type ChangeEvent, type ReactNode, useState } from 'react';

import { mergeClassNames } from '@/lib/class-names';

import { IconTile } from './icon-tile';

interface FileDropzoneProps {
  /** The accessible name of the file input. */
  label: string;
  hint: string;
  accept: string;
  onSelect: (file: File) => void;
}

/** The transparent input covers the area, so the browser handles both clicks and drops. */
export function FileDropzone({ label, hint, accept, onSelect }: FileDropzoneProps): ReactNode {
  const [isDraggedOver, setIsDraggedOver] = useState(false);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.item(0);
    // Without the reset, choosing the same file again would fire no event.
    target.value = '';
    if (file) {
      onSelect(file);
    }
  }

  return (
    <div
      className={mergeClassNames(
        'relative flex flex-col items-center rounded-card border border-dashed border-border-strong px-6 py-9 text-center outline-primary-text hover:bg-subtle/50 has-focus-visible:outline-2',
        isDraggedOver && 'border-primary bg-primary-tint',
      )}
    >
      <IconTile icon={Upload} tone="info" className="mb-3 size-11 rounded-card" />
      <p className="font-medium">
        <span className="text-primary-text">Choose a file</span> or drop it here
      </p>
      <p className="mt-1 text-xs text-muted">{hint}</p>
      <input
        type="file"
        aria-label={label}
        accept={accept}
        className="absolute inset-0 size-full cursor-pointer opacity-0"
        onChange={handleChange}
        onDragEnter={() => setIsDraggedOver(true)}
        onDragLeave={() => setIsDraggedOver(false)}
        onDrop={() => setIsDraggedOver(false)}
      />
    </div>
  );
}
