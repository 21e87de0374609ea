package drive

import (
	"cmp"
	"fmt"
	"mime"
	"path"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/collate"
	"golang.org/x/text/language"
	"golang.org/x/text/unicode/norm"
	"golang.org/x/text/width"
	"gorm.io/gorm"

	"dialpost.example/server/internal/textformat"
)

const (
	maxNameLength      = 255
	maxExtensionLength = 16
	// maxNumberLength is the room that a name keeps for a suffix such as " (2)".
	maxNumberLength = 12
	// maxSortKeyBytes is needed because a B-tree entry holds about 2,700 bytes.
	maxSortKeyBytes = 512

	defaultMime = "application/octet-stream"
)

var numberPattern = regexp.MustCompile(`[0-9]+`)

// phoneMimeTypes holds the types of phone media that package mime may not know.
var phoneMimeTypes = map[string]string{
	".heic": "image/heic", ".heif": "image/heif", ".mov": "video/quicktime", ".mp4": "video/mp4",
	".m4a": "audio/mp4", ".amr": "audio/amr", ".vcf": "text/vcard",
}

// normalizeName returns a name that cannot act as a path or disguise its extension, or "" for a
// blank one.
func normalizeName(name string) string {
	name = strings.TrimSpace(strings.Map(func(character rune) rune {
		switch {
		case character == '/' || character == '\\':
			return '_'
		case unicode.IsControl(character) && unicode.IsSpace(character):
			return ' '
		case unicode.IsControl(character) || unicode.Is(unicode.Bidi_Control, character):
			return -1
		}
		return character
	}, norm.NFC.String(name)))
	if name == "." || name == ".." {
		return "_"
	}
	stem, extension := splitExtension(name)
	return textformat.Truncate(stem, maxNameLength-len([]rune(extension))) + extension
}

// normalizeMime returns a media type without parameters, from the name if mimeType says nothing.
func normalizeMime(mimeType, name string) string {
	extension := strings.ToLower(path.Ext(name))
	for _, candidate := range []string{mimeType, phoneMimeTypes[extension], mime.TypeByExtension(extension)} {
		mediaType, _, err := mime.ParseMediaType(candidate)
		if err == nil && strings.Contains(mediaType, "/") && mediaType != defaultMime {
			return mediaType
		}
	}
	return defaultMime
}

func splitExtension(name string) (stem, extension string) {
	extension = path.Ext(name)
	if extension == name || len(extension) > maxExtensionLength {
		return name, ""
	}
	return strings.TrimSuffix(name, extension), extension
}

// foldName returns the form in which names are compared and searched: it ignores case and width.
func foldName(name string) string {
	return cases.Fold().String(width.Fold.String(name))
}

// setName also sets the columns that derive from the name. The sort key orders numbers by value and
// Han characters by pinyin.
func (f *File) setName(name string) {
	f.Name, f.FoldedName = name, foldName(name)
	sortableName := numberPattern.ReplaceAllStringFunc(f.FoldedName, prefixDigitCount)
	sortKey := collate.New(language.Chinese, collate.Loose).KeyFromString(&collate.Buffer{}, sortableName)
	f.SortKey = append([]byte{}, sortKey[:min(len(sortKey), maxSortKeyBytes)]...)
}

// prefixDigitCount makes numbers compare by value as text. It replaces collate.Numeric, which sorts
// zero after other numbers.
func prefixDigitCount(number string) string {
	digits := strings.TrimLeft(number, "0")
	return fmt.Sprintf("%03d%s", len(digits), digits)
}

// assignFreeName numbers the file's name, as in "Plan (2).pdf", if another file in its folder has it.
func assignFreeName(tx *gorm.DB, file *File) error {
	if file.Area != AreaDrive {
		return nil
	}
	stem, extension := splitExtension(file.Name)
	if file.IsFolder {
		stem, extension = file.Name, ""
	}
	stem = textformat.Truncate(stem, maxNameLength-maxNumberLength-len([]rune(extension)))

	// In byte order, the names that start with "stem (" lie between that text and "stem )".
	const siblings = "SELECT folded_name FROM files WHERE container_id = @container AND area = 'drive' AND state = 'active' AND id <> @id"
	var takenNames []string
	err := tx.Raw(siblings+" AND folded_name = @name UNION "+siblings+" AND folded_name > @low AND folded_name < @high",
		map[string]any{
			"container": file.getContainerID(), "id": file.ID,
			"name": file.FoldedName, "low": foldName(stem + " ("), "high": foldName(stem + " )"),
		}).Scan(&takenNames).Error
	if err != nil {
		return fmt.Errorf("list similar names: %w", err)
	}
	slices.Sort(takenNames)
	name := file.Name
	for number := 2; ; number++ {
		if _, isTaken := slices.BinarySearch(takenNames, foldName(name)); !isTaken {
			break
		}
		name = fmt.Sprintf("%s (%d)%s", stem, number, extension)
	}
	if name != file.Name {
		file.setName(name)
	}
	return nil
}

// getNameOrDefault names a file that arrived without a usable name.
func getNameOrDefault(name string) string {
	return cmp.Or(normalizeName(name), "Untitled")
}
