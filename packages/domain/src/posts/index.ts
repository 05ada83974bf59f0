import { z } from 'zod';
import { cleanFigures } from '../core';
import { parsePhone } from '../phone';

/**
 * The address that opens the contact on a job, an event or a listing: a web page, an email or a call. Anything else
 * is only copied. A number gets the code of the post's country, so that it can be dialled from abroad.
 */
export function contactLinkOf(contact: string, country?: string | null): string | null {
  if (/^https?:\/\/\S+$/i.test(contact)) return contact;
  if (/^www\.[^\s@]+$/i.test(contact)) return `https://${contact}`;
  const email = contact.replace(/^mailto:/i, '');
  if (z.email().safeParse(email).success) return `mailto:${email}`;
  const number = parsePhone(contact, country ?? '') ?? cleanFigures(contact).replace(/^tel:|[ ().-]/gi, '');
  return /^\+?\d{6,15}$/.test(number) ? `tel:${number}` : null;
}
