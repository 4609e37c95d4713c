export const openSchoolPage = (page) => window.open(page.url, '_blank', 'noreferrer');
