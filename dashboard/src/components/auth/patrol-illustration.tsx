import type { ReactNode } from 'react';

const BUILDINGS = [
  { x: 84, y: 84, width: 132, height: 52 },
  { x: 84, y: 152, width: 58, height: 64 },
  { x: 158, y: 152, width: 58, height: 64 },
  { x: 264, y: 36, width: 180, height: 90 },
  { x: 264, y: 174, width: 132, height: 42 },
];
const VISITED_CHECKPOINTS = ['60 240', '60 60', '240 60'];

export function PatrolIllustration(): ReactNode {
  return (
    <svg viewBox="0 0 480 300" fill="none" strokeLinecap="round" strokeLinejoin="round" aria-hidden>
      <rect x="1" y="1" width="478" height="298" rx="24" className="fill-white/5 stroke-white/20" />
      {BUILDINGS.map((building, index) => (
        <rect key={index} {...building} rx="8" className="fill-white/10" />
      ))}
      <path
        d="M330 150h90v90H240"
        strokeWidth="3"
        strokeDasharray="1 9"
        className="stroke-blue-200"
      />
      <path d="M60 240V60h180v90h90" strokeWidth="5" className="stroke-blue-400" />
      <g stroke="white" strokeWidth="2.5">
        {VISITED_CHECKPOINTS.map(offset => (
          <g key={offset} transform={`translate(${offset})`}>
            <circle r="13" className="fill-emerald-600" />
            <path d="m-5 0 3.5 4 6.5-8" />
          </g>
        ))}
        <circle cx="420" cy="150" r="9" className="fill-header" />
        <circle cx="240" cy="240" r="9" className="fill-header" />
        <circle cx="330" cy="150" r="24" stroke="none" className="fill-blue-400/30" />
        <circle cx="330" cy="150" r="11" className="fill-primary" />
      </g>
    </svg>
  );
}
