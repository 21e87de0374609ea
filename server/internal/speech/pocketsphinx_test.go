package speech

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestPocketSphinxOutputYieldsOneUpdatePerUtterance(t *testing.T) {
	output := `good morning
<s> 0.300 0.400 0.999
good(2) 0.410 0.700 0.950
[NOISE] 0.710 0.750 0.400
morning 0.760 1.200 1.000
</s> 1.210 1.300 1.000
yes
yes 5.000 5.400 0.800
`
	var actual []Update

	err := readPocketSphinxOutput(strings.NewReader(output), func(update Update) error {
		actual = append(actual, update)
		return nil
	})

	require.NoError(t, err)
	require.Equal(t, []Update{
		{Fragments: []Fragment{{410, 700, "good"}, {760, 1200, "morning"}}},
		{Fragments: []Fragment{{5000, 5400, "yes"}}},
	}, actual)
}
