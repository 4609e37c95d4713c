import { useServices } from '../../../shared/services';

/** The pages of the teacher's website whose addresses this build was given. */
export function useSchoolPages() {
  const { schoolUrl, bookingUrl } = useServices();
  return [
    {
      id: 'lessons',
      url: schoolUrl,
      icon: 'globe',
      title: 'Lessons website',
      subtitle: 'More from the school',
    },
    {
      id: 'booking',
      url: bookingUrl,
      icon: 'videocam',
      title: 'Book a 1:1 lesson',
      subtitle: 'On video, with the teacher',
    },
  ].filter((page) => page.url);
}
