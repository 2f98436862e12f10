/** Tests set `permission`, and report codes through the props of the view with the test ID "camera". */
jest.mock('expo-camera', () => {
  const permission = { status: 'granted', granted: true, canAskAgain: true };
  const answer = async () => ({ ...permission });
  return {
    permission,
    Camera: { getCameraPermissionsAsync: answer, requestCameraPermissionsAsync: answer },
    CameraView: 'CameraView',
  };
});
