/** Returns the mean luma, from 0 to 1, and the variance of its Laplacian, for a square image of RGB bytes. */
export function measureImageQuality(pixels, size) {
  const luma = new Float32Array(size * size);
  let lumaSum = 0;
  for (let index = 0; index < luma.length; index++) {
    luma[index] = 0.299 * pixels[3 * index] + 0.587 * pixels[3 * index + 1] + 0.114 * pixels[3 * index + 2];
    lumaSum += luma[index];
  }
  let laplacianSum = 0;
  let laplacianSquareSum = 0;
  for (let row = 1; row < size - 1; row++) {
    for (let index = row * size + 1; index < (row + 1) * size - 1; index++) {
      const laplacian = luma[index - 1] + luma[index + 1] + luma[index - size] + luma[index + size] - 4 * luma[index];
      laplacianSum += laplacian;
      laplacianSquareSum += laplacian * laplacian;
    }
  }
  const innerPixelCount = (size - 2) ** 2;
  return {
    brightness: lumaSum / luma.length / 255,
    sharpness: laplacianSquareSum / innerPixelCount - (laplacianSum / innerPixelCount) ** 2,
  };
}
