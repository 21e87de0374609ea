package ai

import (
	"context"
	"fmt"
	"slices"
	"strings"
)

// condense shortens text, section by section, until it fits in one request. Text that fits is unchanged.
func (s *Service) condense(ctx context.Context, text string) (string, error) {
	characters := []rune(text)
	for len(characters) > s.MaxInputCharacters {
		var condensed strings.Builder
		for _, section := range splitSections(characters, s.MaxInputCharacters) {
			if _, err := s.Model.Complete(ctx, Prompt{Instructions: condenseInstructions, Data: section}, appendTo(&condensed)); err != nil {
				return "", err
			}
			condensed.WriteString("\n")
		}
		shorter := []rune(condensed.String())
		if len(shorter) > max(len(characters)/2, s.MaxInputCharacters) {
			return "", fmt.Errorf("model condensed %d characters only to %d", len(characters), len(shorter))
		}
		characters = shorter
	}
	return string(characters), nil
}

// splitSections cuts text into sections of at most maxLength, at a line break where one is near.
func splitSections(text []rune, maxLength int) []string {
	var sections []string
	for len(text) > maxLength {
		end := maxLength
		lastQuarter := maxLength * 3 / 4
		if offset := slices.Index(text[lastQuarter:maxLength], '\n'); offset >= 0 {
			end = lastQuarter + offset + 1
		}
		sections = append(sections, string(text[:end]))
		text = text[end:]
	}
	return append(sections, string(text))
}

func appendTo(builder *strings.Builder) EmitFunc {
	return func(text string) error {
		_, err := builder.WriteString(text)
		return err
	}
}
