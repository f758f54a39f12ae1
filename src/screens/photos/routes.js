import { PhotoViewerScreen } from './PhotoViewerScreen';

export const photoRoutes = [
  {
    name: 'PhotoViewer',
    component: PhotoViewerScreen,
    // The full-screen back gesture of iOS would take the swipe to the previous photo.
    options: { animation: 'fade', fullScreenGestureEnabled: false },
  },
];
