import type { ReactNode } from 'react';
import { LegalPage } from '@/components/trust/LegalPage';

export default function TermsScreen(): ReactNode {
  return <LegalPage name="terms" />;
}
