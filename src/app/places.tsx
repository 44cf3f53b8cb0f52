export { PlacesScreen as default } from '@/screens/places/places-screen';
