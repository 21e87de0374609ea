package seed

import (
	"bytes"
	"hash/crc32"
	"image"
	"image/color"
	"image/png"
	"math"
	"path"
	"strings"

	"codeberg.org/go-pdf/fpdf"
)

// generateMailFile returns sample content of the type that name's extension implies.
func generateMailFile(name string) ([]byte, error) {
	var content bytes.Buffer
	var err error
	switch extension := path.Ext(name); extension {
	case ".png":
		err = png.Encode(&content, drawHills(float64(crc32.ChecksumIEEE([]byte(name))%100)))
	case ".pdf":
		err = layOutDocument(strings.TrimSuffix(name, extension)).Output(&content)
	default:
		content.WriteString("项目,预算,实际\n差旅,12000,12960\n设计,30000,28400\n推广,45000,41200\n")
	}
	return content.Bytes(), err
}

func layOutDocument(title string) *fpdf.Fpdf {
	document := fpdf.New("P", "mm", "A4", "")
	document.SetMargins(25, 30, 25)
	document.AddPage()
	document.SetFont("Helvetica", "B", 24)
	document.MultiCell(0, 14, title, "B", "L", false)
	document.SetFont("Helvetica", "", 12)
	document.MultiCell(0, 7, "\n"+documentTexts[title], "", "L", false)
	return document
}

// drawHills draws ridges under a low sun. Each phase gives another skyline.
func drawHills(phase float64) image.Image {
	const width, height = 1200, 640
	ridgeColors := []color.RGBA{{176, 196, 177, 255}, {122, 160, 134, 255}, {74, 122, 98, 255}, {40, 82, 68, 255}}
	picture := image.NewRGBA(image.Rect(0, 0, width, height))
	for x := range width {
		for y := range height {
			pixel := color.RGBA{250, uint8(232 - y/12), uint8(205 - y/7), 255}
			if math.Hypot(float64(x)-300-6*phase, float64(y)-210) < 70 {
				pixel = color.RGBA{240, 140, 84, 255}
			}
			for index, ridgeColor := range ridgeColors {
				depth := float64(index)
				angle := float64(x)/(150+40*depth) + phase + 2*depth
				if float64(y) > 280+85*depth+38*math.Sin(angle)+14*math.Sin(2.3*angle) {
					pixel = ridgeColor
				}
			}
			picture.SetRGBA(x, y, pixel)
		}
	}
	return picture
}
