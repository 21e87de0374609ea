package tests

import (
	"errors"
	"fmt"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/dev/devserver"
	"dialpost.example/server/internal/httpapi/generated"
)

const signInPhone = "+8613700001111"

func sendCode(t *testing.T, server *devserver.Server, phone string) string {
	t.Helper()
	apitest.RequireSuccess(t, apiclient.New(server.URL), "POST /auth/code/send", object{"phone": phone})
	return server.StandIns.SMS.GetLatestCode(phone)
}

func requireSendRefusal(t *testing.T, server *devserver.Server, phone string) generated.Problem {
	t.Helper()
	return apitest.RequireProblem(t, apiclient.New(server.URL), "POST /auth/code/send", object{"phone": phone})
}

func requireCodeRefusal(t *testing.T, server *devserver.Server, code string) generated.Problem {
	t.Helper()
	return apitest.RequireProblem(t, apiclient.New(server.URL), "POST /auth/code/verify", object{"phone": signInPhone, "code": code})
}

func verifyCode(t *testing.T, server *devserver.Server, phone, code string) generated.SignIn {
	t.Helper()
	return apitest.RequireJSON[generated.SignIn](t, apiclient.New(server.URL), "POST /auth/code/verify", object{"phone": phone, "code": code})
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func guessWrongFiveTimes(t *testing.T, server *devserver.Server, code string) (last generated.Problem) {
	t.Helper()
	for range 5 {
		last = requireCodeRefusal(t, server, getWrongCode(code))
	}
	return last
}

func TestFirstSignInCreatesTheHomeAddress(t *testing.T) {
	server := startServer(t)

	result := verifyCode(t, server, signInPhone, sendCode(t, server, signInPhone))

	assert.Equal(t, "13700001111@dialpost.example", result.User.HomeAddress)
}

func TestVerifyCodeAcceptsAnotherSpellingOfTheNumberAndCode(t *testing.T) {
	server := startServer(t)
	code := sendCode(t, server, signInPhone)

	result := verifyCode(t, server, "１３７ 0000-1111", code[:3]+" "+code[3:])

	assert.Equal(t, signInPhone, result.User.Phone)
}

func TestSendCodeRefusesAnInvalidNumber(t *testing.T) {
	assert.Equal(t, "invalidPhone", requireSendRefusal(t, startServer(t), "1370000").Code)
}

func TestCodeWorksOnce(t *testing.T) {
	server := startServer(t)
	code := sendCode(t, server, signInPhone)
	verifyCode(t, server, signInPhone, code)

	assert.Equal(t, "codeExpired", requireCodeRefusal(t, server, code).Code)
}

func TestCodeExpiresAfterFiveMinutes(t *testing.T) {
	server := startServer(t)
	code := sendCode(t, server, signInPhone)

	server.StandIns.Clock.Advance(5 * time.Minute)

	assert.Equal(t, "codeExpired", requireCodeRefusal(t, server, code).Code)
}

func TestCodeIsNotStoredInPlaintext(t *testing.T) {
	server := startServer(t)
	code := sendCode(t, server, signInPhone)

	var stored string
	require.NoError(t, server.App.DB.Raw("SELECT encode(code_hash, 'escape') FROM sign_in_codes").Scan(&stored).Error)

	assert.NotContains(t, stored, code)
}

func TestWrongCodeReportsTheAttemptsLeft(t *testing.T) {
	server := startServer(t)

	problem := requireCodeRefusal(t, server, getWrongCode(sendCode(t, server, signInPhone)))

	assert.Equal(t, new(4), problem.AttemptsLeft)
}

func TestFifthWrongCodeStartsTheResendTimer(t *testing.T) {
	server := startServer(t)
	code := sendCode(t, server, signInPhone)
	server.StandIns.Clock.Advance(2 * time.Minute)

	problem := guessWrongFiveTimes(t, server, code)

	assert.Equal(t, new(60), problem.RetryAfterSeconds)
}

func TestRightCodeIsRefusedAfterFiveFailures(t *testing.T) {
	server := startServer(t)
	code := sendCode(t, server, signInPhone)

	guessWrongFiveTimes(t, server, code)

	assert.Equal(t, "codeLocked", requireCodeRefusal(t, server, code).Code)
}

func TestConcurrentGuessesShareFiveAttempts(t *testing.T) {
	server := startServer(t)
	body := object{"phone": signInPhone, "code": getWrongCode(sendCode(t, server, signInPhone))}
	var wrongCount atomic.Int32
	var group sync.WaitGroup

	for range 30 {
		group.Go(func() {
			_, err := apiclient.Call[any](t.Context(), apiclient.New(server.URL), "POST /auth/code/verify", body)
			if problem, ok := errors.AsType[*apiclient.Problem](err); ok && problem.Code == "wrongCode" {
				wrongCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 4, wrongCount.Load(), "the fifth guess and all later ones report the lock")
}

func TestResendIsRefusedWithinSixtySeconds(t *testing.T) {
	server := startServer(t)
	sendCode(t, server, signInPhone)

	assert.Equal(t, "resendTooSoon", requireSendRefusal(t, server, signInPhone).Code)
}

func TestResendKeepsTheDailyFailureCount(t *testing.T) {
	server := startServer(t)

	for range 3 {
		guessWrongFiveTimes(t, server, sendCode(t, server, signInPhone))
		server.StandIns.Clock.Advance(time.Minute)
	}

	assert.Equal(t, "signInLocked", requireSendRefusal(t, server, signInPhone).Code)
}

func TestSendsAreCappedPerNumber(t *testing.T) {
	server := startServer(t)

	for range 10 {
		sendCode(t, server, signInPhone)
		server.StandIns.Clock.Advance(time.Minute)
	}

	assert.Equal(t, "tooManyCodes", requireSendRefusal(t, server, signInPhone).Code)
}

func TestSendsAreCappedAcrossNumbers(t *testing.T) {
	for _, variable := range []string{"SIGN_IN_HOURLY_LIMIT_PER_IP", "SIGN_IN_DAILY_CODE_LIMIT"} {
		t.Run(variable, func(t *testing.T) {
			server := startServer(t, map[string]string{variable: "2"})

			for index := range 2 {
				sendCode(t, server, fmt.Sprintf("+861360000000%d", index))
			}

			assert.Equal(t, "tooManyCodes", requireSendRefusal(t, server, signInPhone).Code)
		})
	}
}

func TestSendCodeReportsAnUnavailableGateway(t *testing.T) {
	server := startServer(t)

	server.StandIns.SMS.IsDown.Store(true)

	assert.Equal(t, "smsUnavailable", requireSendRefusal(t, server, signInPhone).Code)
}
