package ocr

import (
	"image"
	"image/color"
	"image/draw"
	"math"
	"slices"

	"github.com/disintegration/imaging"
)

const (
	// noiseSigma is the blur, in pixels, that suppresses sensor noise.
	noiseSigma = 1.0
	// backgroundRadius is half the width of the widest stroke that counts as ink.
	backgroundRadius = 15
	// Relative to the paper's brightness, anything above paperRatio becomes white, and below inkRatio black.
	paperRatio = 0.85
	inkRatio   = 0.3
	// maxLongSide keeps a rotated page inside Tesseract's limit of 32,767 pixels.
	maxLongSide = 16000
)

// computeWorkingLongSide returns the length, in pixels, to which the long side of an image is scaled.
func computeWorkingLongSide(width, height float64) int {
	scale := min(1, math.Sqrt(workingPixelCount/(width*height)))
	return int(min(maxLongSide, scale*max(width, height)))
}

// preparePage turns a photo into level, dark text on white.
func preparePage(photo image.Image) *image.Gray {
	page := convertToGray(imaging.Blur(photo, noiseSigma))
	if hasLightText(page) {
		page = convertToGray(imaging.Invert(page))
	}
	removeShadows(page)
	if angle := estimateSkewDegrees(page); angle != 0 {
		page = convertToGray(imaging.Rotate(page, angle, color.White))
	}
	return page
}

// convertToGray draws source over white, so that transparent areas are paper.
func convertToGray(source image.Image) *image.Gray {
	gray := image.NewGray(source.Bounds())
	for index := range gray.Pix {
		gray.Pix[index] = math.MaxUint8
	}
	draw.Draw(gray, gray.Rect, source, source.Bounds().Min, draw.Over)
	return gray
}

// hasLightText reports whether the text is lighter than its background, as in dark mode. Text is the
// minority in a tile, so it skews the tile's brightness toward its own.
func hasLightText(page *image.Gray) bool {
	const tileSize = 48
	lightTileCount, darkTileCount := 0, 0
	tile := make([]uint8, 0, tileSize*tileSize)
	for top := 0; top+tileSize <= page.Rect.Dy(); top += tileSize {
		for left := 0; left+tileSize <= page.Rect.Dx(); left += tileSize {
			tile = tile[:0]
			for y := top; y < top+tileSize; y++ {
				tile = append(tile, page.Pix[page.PixOffset(left, y):][:tileSize]...)
			}
			slices.Sort(tile)
			const minSkew = 30
			switch skew := int(tile[0]) + int(tile[len(tile)-1]) - 2*int(tile[len(tile)/2]); {
			case skew > minSkew:
				lightTileCount++
			case skew < -minSkew:
				darkTileCount++
			}
		}
	}
	return lightTileCount > darkTileCount
}

// removeShadows divides page by its background. The background is a morphological closing, which erases
// strokes and, unlike a blur, keeps the edges of shadows.
func removeShadows(page *image.Gray) {
	background := applyFilter(applyFilter(page, slices.Max), slices.Min)
	for index, value := range page.Pix {
		ratio := (float64(value) + 1) / (float64(background.Pix[index]) + 1)
		page.Pix[index] = uint8(math.MaxUint8 * min(1, max(0, (ratio-inkRatio)/(paperRatio-inkRatio))))
	}
}

// applyFilter replaces each pixel with reduce of the square around it, as one pass over the rows and one
// over the columns. Each pass transposes the image.
func applyFilter(source *image.Gray, reduce func([]uint8) uint8) *image.Gray {
	for range 2 {
		width, height := source.Rect.Dx(), source.Rect.Dy()
		transposed := image.NewGray(image.Rect(0, 0, height, width))
		for y := range height {
			row := source.Pix[y*width:][:width]
			for x := range width {
				transposed.Pix[x*height+y] = reduce(row[max(0, x-backgroundRadius):min(width, x+backgroundRadius+1)])
			}
		}
		source = transposed
	}
	return source
}
