import { router } from 'expo-router';

export const openSchoolPage = (page) => router.push(`/school?page=${page.id}`);
