package ocr

import (
	"image"
	"math"

	"gonum.org/v1/gonum/floats"
)

const (
	maxSkewDegrees  = 15
	skewStepDegrees = 0.2
	maxInkLevel     = 128
)

// estimateSkewDegrees returns the counter-clockwise rotation that levels the lines of text. At that angle
// the ink falls into the fewest rows, so the sum of the squared row counts is highest.
func estimateSkewDegrees(page *image.Gray) float64 {
	width, height := page.Rect.Dx(), page.Rect.Dy()
	var inkPoints []image.Point
	for y := range height {
		for x := 0; x < width; x += 2 {
			if page.Pix[y*width+x] < maxInkLevel {
				inkPoints = append(inkPoints, image.Pt(x, y))
			}
		}
	}

	rowCounts := make([]float64, height+2*width)
	computeScore := func(degrees float64) float64 {
		clear(rowCounts)
		slope := math.Tan(degrees * math.Pi / 180)
		for _, point := range inkPoints {
			rowCounts[width+point.Y-int(slope*float64(point.X))]++
		}
		return floats.Dot(rowCounts, rowCounts)
	}
	bestDegrees, bestScore := 0.0, computeScore(0)
	for step := -maxSkewDegrees / skewStepDegrees; step <= maxSkewDegrees/skewStepDegrees; step++ {
		if score := computeScore(step * skewStepDegrees); score > bestScore {
			bestDegrees, bestScore = step*skewStepDegrees, score
		}
	}
	return bestDegrees
}
