import type { Equivalence } from '@/pricing/conversion';
import type { Package } from '@/pricing/unitPrice';
import type { Stamps } from './record';

export interface MaterialInput extends Package {
  name: string;
  equivalences: Equivalence[];
  notes: string | null;
}

export interface Material extends Stamps, MaterialInput {}
