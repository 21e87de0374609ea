package ocr

import (
	"image"
	"image/color"
	"image/draw"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"
)

// drawPage returns a page with five rows of strokes, the first at (40, 60).
func drawPage(paper, ink uint8) *image.Gray {
	page := convertToGray(imaging.New(480, 360, color.Gray{Y: paper}))
	for top := 60; top < 300; top += 48 {
		for left := 40; left < 440; left += 16 {
			draw.Draw(page, image.Rect(left, top, left+5, top+20), image.NewUniform(color.Gray{Y: ink}), image.Point{}, draw.Src)
		}
	}
	return page
}

func TestRemoveShadowsGivesTheUnshadedPage(t *testing.T) {
	page := drawPage(240, 20)
	for index := range len(page.Pix) / 2 {
		page.Pix[index] /= 3
	}

	removeShadows(page)

	require.Equal(t, drawPage(255, 0).Pix, page.Pix)
}

func TestEstimateSkewUndoesARotation(t *testing.T) {
	page := convertToGray(imaging.Rotate(drawPage(255, 0), 6, color.White))

	require.InDelta(t, -6, estimateSkewDegrees(page), 0.3)
}

func TestPreparePageInvertsLightText(t *testing.T) {
	page := preparePage(drawPage(20, 240))

	require.Equal(t, []uint8{255, 0}, []uint8{page.GrayAt(10, 10).Y, page.GrayAt(42, 70).Y})
}
