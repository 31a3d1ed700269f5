import {
  CalendarCheck,
  CalendarDays,
  ChartColumn,
  ClipboardList,
  Footprints,
  LandPlot,
  type LucideIcon,
  Radar,
  Route,
  Settings,
  Users,
} from 'lucide-react';

export interface NavigationEntry {
  label: string;
  href: string;
  icon: LucideIcon;
  /** A page outside `href` for which the entry is also current. */
  childHref?: string;
}

export const NAVIGATION_GROUPS: { label: string; entries: NavigationEntry[] }[] = [
  {
    label: 'Operations',
    entries: [
      { label: 'Live map', href: '/', icon: Radar, childHref: '/alerts/' },
      { label: 'Patrols', href: '/patrols/', icon: Footprints },
      { label: 'Attendance', href: '/attendance/', icon: CalendarCheck },
      { label: 'Issues', href: '/issues/', icon: ClipboardList },
      { label: 'Reports', href: '/reports/', icon: ChartColumn },
    ],
  },
  {
    label: 'Set-up',
    entries: [
      { label: 'Zones', href: '/zones/', icon: LandPlot },
      { label: 'Routes', href: '/routes/', icon: Route },
      { label: 'Schedule', href: '/schedule/', icon: CalendarDays },
      { label: 'Employees', href: '/employees/', icon: Users },
      { label: 'Settings', href: '/settings/', icon: Settings },
    ],
  },
];
