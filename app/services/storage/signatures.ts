import { isSigned } from '@/domain/report';
import type { Report, SignedVersion } from '@/domain/schemas';

// A report has an image for each of its signed versions. They are stored apart from the pages.

export const signedVersions = (report: Report): SignedVersion[] =>
  isSigned(report) ? [...report.earlierVersions, report] : report.earlierVersions;

function withoutImage<Version extends { signaturePng?: string }>(version: Version): Version {
  const { signaturePng: _, ...rest } = version;
  return rest as Version;
}

export const withoutImages = (report: Report): Report => ({
  ...withoutImage(report),
  earlierVersions: report.earlierVersions.map(withoutImage),
});

export async function withImages(
  report: Report,
  read: (revision: number) => Promise<string | undefined>,
): Promise<Report> {
  const withImage = async <Version extends SignedVersion>(version: Version) => ({
    ...version,
    signaturePng: await read(version.revision),
  });
  return {
    ...(isSigned(report) ? await withImage(report) : report),
    earlierVersions: await Promise.all(report.earlierVersions.map(withImage)),
  };
}
