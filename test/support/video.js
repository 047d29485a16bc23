export async function recordVideo() {
  const canvas = document.createElement('canvas');
  const recorder = new MediaRecorder(canvas.getContext('2d').canvas.captureStream());
  recorder.start();
  for (let step = 0; step < 90; step++) {
    canvas.getContext('2d').fillRect(step, 0, 1, 100);
    await new Promise(requestAnimationFrame);
  }
  recorder.stop();
  const { data } = await new Promise((resolve) => (recorder.ondataavailable = resolve));
  return [...new Uint8Array(await data.arrayBuffer())];
}
