import { getTranslator } from '@/core/i18n';
import { renderPdfAlert, renderPdfDocument, renderPdfFacts, type PdfDocument, type PdfFact } from '@/ui/pdf';

import type { DogProfile, ProfileField } from './dog-profile';

interface DogPdf extends Pick<PdfDocument, 'title' | 'photoBase64' | 'sections' | 'footer'> {
  profile: DogProfile;
  /** The figure that this document's reader needs most, such as the weight. */
  keyFact: ProfileField;
}

/** Every PDF about a dog: who it is and what a reader must know first, then `sections`. */
export function renderDogPdf({ profile, keyFact, ...page }: DogPdf): string {
  const t = getTranslator('clinicPass', profile.language);
  const toFact = ({ label, value }: ProfileField): PdfFact => ({ label, value: value ?? t('noneRecorded') });
  const allergies = toFact(profile.allergies);
  return renderPdfDocument({
    ...page,
    language: profile.language,
    heading: profile.name,
    details: [profile.breed, profile.sexAndAge],
    summary: [
      profile.allergies.value ? renderPdfAlert(allergies) : renderPdfFacts([allergies]),
      renderPdfFacts([keyFact, profile.birthDate, profile.chipNumber].map(toFact)),
      renderPdfFacts([profile.conditions, profile.emergencyContact].map(toFact)),
    ],
  });
}
